/** Each leaf's base, angle in degrees and scale. */
const LEAVES = [
  [100, 150, -82, 0.62],
  [100, 146, 78, 0.6],
  [100, 118, -62, 0.56],
  [100, 112, 60, 0.58],
  [100, 88, -38, 0.46],
  [100, 84, 36, 0.44],
  [100, 72, 2, 0.38],
];

/** Each fruit's centre, radius and colour. */
const FRUITS = [
  [82, 104, 11, "#E2452F"],
  [116, 92, 9, "#F08A2E"],
  [112, 124, 12, "#D63A28"],
  [88, 132, 9, "#E9672C"],
] as const;

/** Returns an SVG of a tomato plant, whose leaves are `leafSvg`, in a greenhouse's light. */
export function drawPlantPhoto(leafSvg: string): string {
  const leaves = LEAVES.map(
    ([x, y, angle, scale]) =>
      `<use href="#leaf" transform="translate(${x} ${y}) rotate(${angle}) scale(${scale}) translate(-50 -132)"/>`,
  );
  const fruits = FRUITS.map(
    ([x, y, radius, color]) =>
      `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>
      <circle cx="${x - radius / 3}" cy="${y - radius / 3}" r="${radius / 4}" fill="#FFF" opacity="0.35"/>
      <path d="M${x - 4} ${y - radius}l4 3 4-3" fill="none" stroke="#2F6B35" stroke-width="2" stroke-linecap="round"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200" width="960" height="960">
    <defs>
      <g id="leaf">${leafSvg.replace(/<\/?svg[^>]*>/g, "")}</g>
      <radialGradient id="light" cx="0.6" cy="0.3" r="0.9">
        <stop stop-color="#B9D08F"/><stop offset="0.5" stop-color="#4F7A43"/><stop offset="1" stop-color="#17301B"/>
      </radialGradient>
    </defs>
    <rect width="200" height="200" fill="url(#light)"/>
    <path d="M100 200V66" stroke="#2F6B35" stroke-width="4"/>
    ${leaves.join("")}${fruits.join("")}
  </svg>`;
}
