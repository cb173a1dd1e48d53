export function DeleteAllDataRow() {
  return null;
}
