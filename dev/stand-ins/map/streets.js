export const TILE_SIZE = 256;

// SVG loses precision at a real tile's coordinates, so the town starts again every 64 tiles.
const TOWN_TILES = 64;

const BLOCKS = `
  <pattern id="blocks" width="720" height="720" patternUnits="userSpaceOnUse"
      patternTransform="rotate(10)">
    <rect width="720" height="720" fill="#EBEAE4"/>
    <path d="M230 130h190v140H230zM510 540h150v100H510z" fill="#D3E8CB"/>
    <g stroke="#FFFFFF">
      <path stroke-width="5" d="M60 0v720M260 0v720M340 0v720M420 0v720M590 0v720M690 0v720
        M0 60h720M0 170h720M0 270h720M0 450h720M0 540h720"/>
      <path stroke-width="13" d="M170 0v720M510 0v720M0 360h720M0 660h720"/>
    </g>
  </pattern>`;

// Invented streets, drawn here so that the preview calls no tile server.
export function streetTile(column, row) {
  const x = (column % TOWN_TILES) * TILE_SIZE;
  const y = (row % TOWN_TILES) * TILE_SIZE;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${TILE_SIZE} ${TILE_SIZE}">
      ${BLOCKS}
      <rect x="${x}" y="${y}" width="100%" height="100%" fill="url(#blocks)"/>
    </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
