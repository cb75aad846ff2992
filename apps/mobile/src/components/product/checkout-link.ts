export const checkoutLink = (productId: string, quantity: number) =>
  `/checkout?product=${productId}&quantity=${quantity}` as const;
