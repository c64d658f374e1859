export default function StockFilesMenu() {
  return null;
}
