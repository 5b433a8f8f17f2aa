export function ContactImportScreen(): null {
  return null;
}
