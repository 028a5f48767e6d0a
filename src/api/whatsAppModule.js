import { requireNativeModule } from 'expo';

/** modules/whatsapp-packs, behind a file that tests can replace with a simulated phone. */
export default requireNativeModule('WhatsAppPacks');
