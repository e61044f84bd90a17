import type { AxiosInstance } from 'axios';
import { subDays } from 'date-fns';
import { upsertItems } from '../stack/integrationClient';
import { buildContract, buildPriceList, SAFETY_RULES, SERVICE_MANUAL } from './files/pdfContents';
import { renderJpeg, renderPdf } from './files/renderFiles';
import { uploadFile } from './files/uploadFile';

interface DemoVersion {
  content: Blob;
  createdBy?: string;
  ageInDays?: number;
  comment?: string;
}

interface DemoDocument {
  id: string;
  folderId: string;
  name: string;
  versions: DemoVersion[];
}

const FOLDERS = [
  { id: 'contracts', name: 'Contracts' },
  { id: 'service-contracts', parentId: 'contracts', name: 'Service contracts' },
  { id: 'suppliers', parentId: 'contracts', name: 'Suppliers' },
  { id: 'manuals', name: 'Manuals' },
  { id: 'safety', name: 'Health and safety' },
  { id: 'site-photos', name: 'Site photos' },
  { id: 'receipts', name: 'Receipts' },
];

const CONTRACT_CUSTOMERS = [
  'Pekárna U Mlýna',
  'Hotel Černý Orel',
  'Škola Na Výsluní',
  'Lékárna U Lípy',
];

const SPARE_PARTS_CSV = 'Part,Code,Price\nFan motor,AW12-031,4850\nFlow sensor,AW12-114,1290\n';

const RECORD_PHOTOS = [
  {
    parentId: 'order-1',
    subject: 'heatPump',
    fileName: 'Venkovní jednotka.jpg',
    caption: 'Outdoor unit after cleaning',
  },
  {
    parentId: 'order-1',
    subject: 'ratingPlate',
    fileName: 'Výrobní štítek.jpg',
    caption: 'Rating plate',
  },
  { parentId: 'order-3', subject: 'gauge', fileName: 'Tlakoměr.jpg', caption: '0.6 bar when cold' },
] as const;

async function buildDocuments(): Promise<DemoDocument[]> {
  const renderFrameworkContract = (responseHours: number): Blob =>
    renderPdf(buildContract('Rámcová smlouva', 'Chlazení Morava s.r.o.', responseHours));
  return [
    {
      id: 'framework-contract',
      folderId: 'contracts',
      name: 'Rámcová smlouva.pdf',
      versions: [
        { content: renderFrameworkContract(24), createdBy: 'pdvorak', ageInDays: 64 },
        {
          content: renderFrameworkContract(8),
          createdBy: 'emala',
          ageInDays: 21,
          comment: 'Response time cut to 8 hours',
        },
        {
          content: renderFrameworkContract(4),
          createdBy: 'pdvorak',
          ageInDays: 3,
          comment: 'Signed by both parties',
        },
      ],
    },
    {
      id: 'price-list',
      folderId: 'contracts',
      name: 'Ceník 2027.pdf',
      versions: [
        { content: renderPdf(buildPriceList(850)), createdBy: 'emala', ageInDays: 40 },
        {
          content: renderPdf(buildPriceList(890)),
          createdBy: 'jnovakova',
          ageInDays: 6,
          comment: 'New hourly rate',
        },
      ],
    },
    ...CONTRACT_CUSTOMERS.map((customer, index) => ({
      id: `service-contract-${index + 1}`,
      folderId: 'service-contracts',
      name: `${customer}.pdf`,
      versions: [
        {
          content: renderPdf(buildContract('Service contract', customer, 12)),
          createdBy: 'pdvorak',
          ageInDays: 30 * (index + 1),
        },
      ],
    })),
    {
      id: 'spare-parts',
      folderId: 'suppliers',
      name: 'Náhradní díly.csv',
      versions: [
        {
          content: new Blob([SPARE_PARTS_CSV], { type: 'text/csv' }),
          createdBy: 'emala',
          ageInDays: 12,
        },
      ],
    },
    {
      id: 'service-manual',
      folderId: 'manuals',
      name: 'AW-12 service manual.pdf',
      versions: [{ content: renderPdf(SERVICE_MANUAL), createdBy: 'tkral', ageInDays: 150 }],
    },
    {
      id: 'safety-rules',
      folderId: 'safety',
      name: 'Working with refrigerants.pdf',
      versions: [{ content: renderPdf(SAFETY_RULES), createdBy: 'emala', ageInDays: 90 }],
    },
    {
      id: 'site-photo',
      folderId: 'site-photos',
      name: 'Pekárna U Mlýna, dvůr.jpg',
      versions: [{ content: await renderJpeg('heatPump'), createdBy: 'tkral', ageInDays: 9 }],
    },
  ];
}

export async function importDocument(
  integration: AxiosInstance,
  { versions, ...document }: DemoDocument,
): Promise<void> {
  for (const [baseVersion, { content, ageInDays = 0, ...version }] of versions.entries()) {
    const attachmentId = `${document.id}-file-${baseVersion + 1}`;
    const createdAt = subDays(new Date(), ageInDays);
    await uploadFile(integration, {
      id: attachmentId,
      parentType: 'document',
      parentId: document.id,
      fileName: document.name,
      content,
    });
    await upsertItems(integration, 'documents', [
      { ...document, ...version, attachmentId, baseVersion, createdAt },
    ]);
  }
}

async function seedRecordAttachments(integration: AxiosInstance): Promise<void> {
  for (const { subject, ...photo } of RECORD_PHOTOS) {
    await uploadFile(integration, {
      ...photo,
      id: `${photo.parentId}-${subject}`,
      parentType: 'record',
      content: await renderJpeg(subject),
    });
  }
  await uploadFile(integration, {
    id: 'order-1-manual',
    parentType: 'record',
    parentId: 'order-1',
    fileName: 'AW-12 service manual.pdf',
    content: renderPdf(SERVICE_MANUAL),
  });
}

export async function seedDocuments(integration: AxiosInstance): Promise<void> {
  await upsertItems(integration, 'folders', FOLDERS);
  for (const document of await buildDocuments()) {
    await importDocument(integration, document);
  }
  await upsertItems(integration, 'documents', [
    { id: 'framework-contract', checkedOutBy: 'pdvorak' },
    { id: 'price-list', checkedOutBy: 'jnovakova' },
  ]);
  await seedRecordAttachments(integration);
}
