export const LEAF_PHOTO_SIZE = { width: 720, height: 960 };

const FOLIAGE_COLORS = ["#2F6B35", "#1F4F2A", "#3F7D3A", "#27593A", "#4A8A3F"];
const FOLIAGE_COUNT = 14;

/** Returns a function that yields the same numbers in [min, max) for the same `seed`. */
function createRandom(seed: number): (min: number, max: number) => number {
  let state = Math.imul(seed + 1, 2654435761) >>> 0;
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

/** Returns an SVG of `leafSvg` over blurred foliage. `seed` varies the angle and the shape. */
export function drawLeafPhoto(leafSvg: string, seed: number): string {
  const getRandom = createRandom(seed);
  const foliage = Array.from(
    { length: FOLIAGE_COUNT },
    (_, index) =>
      `<ellipse rx="${getRandom(7, 13)}" ry="${getRandom(20, 36)}" opacity="${getRandom(0.45, 0.9)}"
        fill="${FOLIAGE_COLORS[index % FOLIAGE_COLORS.length]}"
        transform="translate(${getRandom(-5, 155)} ${getRandom(-5, 205)}) rotate(${getRandom(0, 180)})"/>`,
  );
  const widthScale = getRandom(0.78, 1.05) * (seed % 2 === 0 ? 1 : -1);
  const leafTransform = `translate(75 102) rotate(${getRandom(-38, 38)}) scale(${widthScale} 0.96)`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 150 200"
      width="${LEAF_PHOTO_SIZE.width}" height="${LEAF_PHOTO_SIZE.height}">
    <filter id="blur" x="-20%" y="-20%" width="140%" height="140%">
      <feGaussianBlur stdDeviation="3.5"/>
    </filter>
    <rect width="150" height="200" fill="#14301A"/>
    <g filter="url(#blur)">
      ${foliage.join("")}
      <ellipse cx="2" rx="38" ry="56" fill="#08170C" opacity="0.55" transform="${leafTransform}"/>
    </g>
    <g transform="${leafTransform} translate(-50 -66)">${leafSvg.replace(/<\/?svg[^>]*>/g, "")}</g>
  </svg>`;
}
