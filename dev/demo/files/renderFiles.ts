import { createCanvas, loadImage, PDFDocument } from '@napi-rs/canvas';
import { PHOTO_SVGS, type PhotoSubject } from './photos';

const PAGE = { width: 595, height: 842, margin: 56 };
const TEXT_WIDTH = PAGE.width - 2 * PAGE.margin;
const FONT_FAMILY = 'Helvetica, Arial, "Liberation Sans", "DejaVu Sans"';

/** Maps each heading to its rows, and each row's label to its value. */
type PageSections = Record<string, Record<string, string>>;

export interface PdfContent {
  title: string;
  subtitle: string;
  pages: PageSections[];
}

type PageContext = ReturnType<PDFDocument['beginPage']>;

export async function renderJpeg(subject: PhotoSubject): Promise<Blob> {
  const image = await loadImage(Buffer.from(PHOTO_SVGS[subject]));
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return new Blob([new Uint8Array(await canvas.encode('jpeg', 80))], { type: 'image/jpeg' });
}

function setTextStyle(page: PageContext, font: string, color: string): void {
  page.font = `${font} ${FONT_FAMILY}`;
  page.fillStyle = color;
}

function drawRow(page: PageContext, y: number, leftText: string, rightText = ''): void {
  page.fillText(leftText, PAGE.margin, y);
  page.fillText(rightText, PAGE.margin + TEXT_WIDTH - page.measureText(rightText).width, y);
}

function drawLetterhead(page: PageContext, content: PdfContent, pageNumber: number): void {
  setTextStyle(page, 'bold 13px', '#1f5fa8');
  page.fillRect(0, 0, PAGE.width, 10);
  drawRow(page, 62, 'TERMOSERVIS BRNO');
  setTextStyle(page, 'bold 26px', '#1d283a');
  drawRow(page, 118, content.title);
  setTextStyle(page, '12px', '#5c6b7f');
  drawRow(page, 142, content.subtitle);
  drawRow(
    page,
    PAGE.height - 40,
    'Termoservis Brno s.r.o.',
    `${pageNumber} / ${content.pages.length}`,
  );
}

function drawSections(page: PageContext, sections: PageSections): void {
  let y = 200;
  for (const [heading, rows] of Object.entries(sections)) {
    setTextStyle(page, 'bold 15px', '#1f5fa8');
    drawRow(page, y, heading);
    for (const [label, value] of Object.entries(rows)) {
      y += 30;
      setTextStyle(page, '13px', '#1d283a');
      drawRow(page, y, label, value);
      page.fillStyle = '#d9dfe7';
      page.fillRect(PAGE.margin, y + 10, TEXT_WIDTH, 0.75);
    }
    y += 60;
  }
}

export function renderPdf(content: PdfContent): Blob {
  const pdf = new PDFDocument({ title: content.title });
  content.pages.forEach((sections, index) => {
    const page = pdf.beginPage(PAGE.width, PAGE.height);
    drawLetterhead(page, content, index + 1);
    drawSections(page, sections);
    pdf.endPage();
  });
  return new Blob([new Uint8Array(pdf.close())], { type: 'application/pdf' });
}
