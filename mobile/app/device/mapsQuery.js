/** A place as a maps link names it. Colombian addresses have a `#`, which would end the link. */
export const mapsQuery = ({ lat, lng, address }) =>
  address ? encodeURIComponent(address) : `${lat},${lng}`;
