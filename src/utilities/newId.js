// React Native has no getRandomValues, and ids need only be distinct.
import { customAlphabet } from 'nanoid/non-secure';

/** Lower case, so that an id is safe as a file name anywhere and as a WhatsApp identifier. */
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
