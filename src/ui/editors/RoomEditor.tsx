export function RoomEditor(): null {
  return null;
}
