export default function Scanner() {
  return null;
}
