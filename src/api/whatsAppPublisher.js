import { Platform } from 'react-native';
import whatsAppOnAndroid from './whatsAppOnAndroid';
import whatsAppOnIos from './whatsAppOnIos';

/**
 * `add(snapshot)` gives `{ result, reason }`. Where `keepsReading` is true, WhatsApp holds no copy
 * of its own: it reads the entries given to `serve`, and `isListed` tells whether it still does.
 */
const whatsAppPublisher = Platform.OS === 'ios' ? whatsAppOnIos : whatsAppOnAndroid;

export default whatsAppPublisher;
