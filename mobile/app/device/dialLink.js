/** A tel: address holding only what can be dialled. */
export const dialLink = (phone) => `tel:${phone.replace(/[^\d+]/g, '')}`;
