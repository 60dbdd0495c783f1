import { readPhone } from '../phone.js';
import { typed } from './fields.js';

export const phoneNumber = (region) => typed((value) => readPhone(value, region), 'phone_invalid');
