export function CertificateScreen(): null {
  return null;
}
