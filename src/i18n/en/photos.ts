export const photos = {
  title: 'Photos',
  add: 'Add photo',
  subject: 'What is in the photo',
  kind: { nameplate: 'Nameplate', before: 'Before', after: 'After' },
  camera: 'Take a photo',
  gallery: 'Choose from gallery',
  takeKind: 'Take a photo: {{kind}}',
  openKind: 'Photo: {{kind}}',
  position: '{{position}} of {{total}}',
  added: 'Photo added',
  share: 'Share photo',
  delete: 'Delete photo',
  deleted: 'Photo deleted',
  offline: {
    title: 'This photo needs internet',
    message: 'It was taken on another phone and will load when you are back online.',
  },
  loadFailed: {
    title: 'Could not load the photo',
    message: 'The phone that took it may not have sent it yet.',
  },
  permission: {
    title: 'Allow the camera',
    message: 'Open Settings, turn on Camera for Fixday, then take the photo again.',
  },
};
