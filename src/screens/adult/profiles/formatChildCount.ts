export function formatChildCount(count: number): string {
  return `${count} ${count === 1 ? 'Kind' : 'Kinder'}`;
}
