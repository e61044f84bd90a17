function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function defineGradient(id: string, direction: 'across' | 'down', colors: string[]): string {
  const end = direction === 'across' ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" ${end}>${stops.join('')}</linearGradient>`;
}

function buildSvg(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 600 800" font-family="sans-serif">
    <defs>
      ${defineGradient('plaster', 'down', ['#efe4cf', '#cdbd9f'])}
      ${defineGradient('casing', 'down', ['#fbfcfd', '#cfd5db'])}
      ${defineGradient('paint', 'down', ['#31506b', '#16283a'])}
      ${defineGradient('steel', 'across', ['#9aa4ad', '#eef1f4', '#b7bfc7', '#dfe3e7'])}
      ${defineGradient('copper', 'down', ['#7d3f1d', '#f0b183', '#b8662f', '#5e2d12'])}
      ${defineGradient('brass', 'across', ['#7e6320', '#f3dc8d', '#a8852c'])}
      <radialGradient id="vignette" r="0.75">
        <stop offset="0.55" stop-opacity="0"/><stop offset="1" stop-opacity="0.35"/>
      </radialGradient>
    </defs>
    ${shapes}
    <rect width="600" height="800" fill="url(#vignette)"/>
  </svg>`;
}

const HEAT_PUMP = `
  <rect width="600" height="800" fill="url(#plaster)"/>
  <rect x="70" y="-20" width="250" height="160" fill="#7fa3bd" stroke="#fafafa" stroke-width="14"/>
  <path d="M195 0v140M52 150h286" stroke="#fafafa" stroke-width="12"/>
  <rect y="520" width="600" height="90" fill="#8d867b"/>
  <rect y="610" width="600" height="190" fill="#a9a8a3"/>
  ${repeatShape(7, index => `<path d="M${index * 100} 610L${index * 150 - 150} 800" stroke="#8c8b86" stroke-width="3"/>`)}
  <path d="M0 660h600M0 728h600" stroke="#8c8b86" stroke-width="3"/>
  <path d="M510 500h26q22 0 22-22V0" fill="none" stroke="#2b2f35" stroke-width="16"/>
  <rect x="88" y="262" width="450" height="340" rx="18" opacity="0.2"/>
  <path d="M120 570h50v62h-50zM420 570h50v62h-50z" fill="#30353b"/>
  <rect x="70" y="240" width="450" height="340" rx="14" fill="url(#casing)"/>
  <path d="M70 268h450M392 268v312" stroke="#b4bcc4" stroke-width="2"/>
  <circle cx="230" cy="422" r="132" fill="#22272d"/>
  ${repeatShape(3, index => `<path d="M230 422q-70-70-20-118q80 6 20 118" fill="#59626c" transform="rotate(${index * 120} 230 422)"/>`)}
  ${repeatShape(9, index => `<circle cx="230" cy="422" r="${36 + index * 12}" fill="none" stroke="#c7cdd3" stroke-width="2.5"/>`)}
  ${repeatShape(4, index => `<path d="M98 422h264" stroke="#c7cdd3" stroke-width="3" transform="rotate(${index * 45} 230 422)"/>`)}
  <circle cx="230" cy="422" r="26" fill="#e6eaed"/>
  <text x="456" y="312" font-size="19" font-weight="bold" text-anchor="middle" fill="#1f5fa8">AERON</text>
  <rect x="420" y="470" width="72" height="52" rx="3" fill="url(#steel)" stroke="#9aa4ad"/>
  ${repeatShape(6, index => `<rect x="418" y="${345 + index * 16}" width="76" height="6" rx="3" fill="#9aa4ad"/>`)}`;

const GAUGE = `
  <rect width="600" height="800" fill="url(#paint)"/>
  <rect y="640" width="600" height="76" fill="url(#copper)"/>
  <rect x="272" y="520" width="56" height="130" fill="url(#brass)"/>
  <rect x="254" y="572" width="92" height="40" rx="5" fill="url(#brass)"/>
  <rect x="226" y="628" width="148" height="100" rx="14" fill="url(#brass)"/>
  <circle cx="314" cy="356" r="212" opacity="0.3"/>
  <circle cx="300" cy="340" r="210" fill="url(#steel)"/>
  <circle cx="300" cy="340" r="186" fill="#fbfaf6" stroke="#59626c" stroke-width="4"/>
  <path d="M150 278A162 162 0 0 1 300 178" fill="none" stroke="#4fae6c" stroke-width="20"/>
  <path d="M450 278A162 162 0 0 1 415 455" fill="none" stroke="#d9483b" stroke-width="20"/>
  ${repeatShape(41, index => `<path d="M300 166v${index % 5 ? 14 : 28}" stroke="#22272d" stroke-width="${index % 5 ? 2 : 4}" transform="rotate(${index * 6.75 - 135} 300 340)"/>`)}
  <g font-size="32" font-weight="bold" text-anchor="middle" fill="#22272d">
    <text x="216" y="436">0</text><text x="190" y="306">1</text><text x="300" y="232">2</text>
    <text x="410" y="306">3</text><text x="384" y="436">4</text>
    <text x="300" y="460" font-size="26" font-weight="normal">bar</text>
  </g>
  <path d="M292 380L300 190L308 380z" fill="#22272d" transform="rotate(-94 300 340)"/>
  <circle cx="300" cy="340" r="17" fill="url(#brass)"/>`;

const RATINGS = [
  ['Model', 'AW-12 Split'],
  ['Serial no.', '2419-00731'],
  ['Heating output', '11.8 kW'],
  ['Supply', '400 V, 50 Hz'],
  ['Refrigerant', 'R32, 1.84 kg'],
];

const RATING_PLATE = `
  <rect width="600" height="800" fill="url(#casing)"/>
  ${repeatShape(4, index => `<rect x="60" y="${20 + index * 34}" width="480" height="14" rx="7" fill="#59626c"/>`)}
  <g transform="rotate(-3 300 400)" fill="#22272d">
    <rect x="56" y="208" width="500" height="400" rx="14" opacity="0.2"/>
    <rect x="50" y="200" width="500" height="400" rx="14" fill="url(#steel)"/>
    <rect x="50" y="236" width="500" height="70" fill="#1f5fa8"/>
    <text x="84" y="285" font-size="38" font-weight="bold" fill="#fff">AERON</text>
    ${RATINGS.map(
      ([label, value], index) => `<g transform="translate(0 ${352 + index * 48})" font-size="22">
        <text x="84">${label}</text><text x="516" font-weight="bold" text-anchor="end">${value}</text>
        <path d="M84 15h432" stroke="#7d8791"/>
      </g>`,
    ).join('')}
    ${repeatShape(4, index => `<circle cx="${index % 2 ? 531 : 69}" cy="${index < 2 ? 218 : 582}" r="7" fill="#59626c"/>`)}
  </g>
  <path d="M130 660l52 90H78z" fill="#f6c915" stroke="#22272d" stroke-width="6" stroke-linejoin="round"/>
  <path d="M130 692v28m0 8v9" stroke="#22272d" stroke-width="8"/>`;

/** The pictures that the camera stand-in sees and the demo records carry. */
export const PHOTO_SVGS = {
  heatPump: buildSvg(HEAT_PUMP),
  gauge: buildSvg(GAUGE),
  ratingPlate: buildSvg(RATING_PLATE),
};

export type PhotoSubject = keyof typeof PHOTO_SVGS;
