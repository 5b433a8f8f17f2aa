interface OrderPhotosSectionProps {
  orderId: string;
}

export function OrderPhotosSection(_props: OrderPhotosSectionProps): null {
  return null;
}
