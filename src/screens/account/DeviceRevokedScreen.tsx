export function DeviceRevokedScreen(): null {
  return null;
}
