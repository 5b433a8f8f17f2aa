export function CertificateHeaderScreen(): null {
  return null;
}
