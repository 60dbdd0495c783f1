// Countries that group ten digits in this way. Ecuador's +593 and nine digits is as long.
const GROUPED_PHONE = /^(\+(?:1|52|57|58))(\d{3})(\d{3})(\d{4})$/;

/** "+57 300 123 4567". A number of another shape is left as it is. */
export const groupPhone = (phone) => phone.replace(GROUPED_PHONE, '$1 $2 $3 $4');

/** "1.020.304.050", as the card prints it, in either language. */
export const groupNationalId = (digits) => digits.replace(/\B(?=(\d{3})+$)/g, '.');
