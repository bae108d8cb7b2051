// A cell is about 2.2 by 2.8 km in Korea.
const CELL_DEGREES = 0.025;
const NEIGHBOURS = [-1, 0, 1];

export function userRoom(userId) {
  return `user:${userId}`;
}

export function signInRoom(signInId) {
  return `sign-in:${signInId}`;
}

export function cellRoom({ lat, lng }, rowsNorth = 0, columnsEast = 0) {
  const row = Math.floor(lat / CELL_DEGREES) + rowsNorth;
  const column = Math.floor(lng / CELL_DEGREES) + columnsEast;
  return `cell:${row}:${column}`;
}

export function cellRoomsAround(point) {
  return NEIGHBOURS.flatMap((north) => NEIGHBOURS.map((east) => cellRoom(point, north, east)));
}
