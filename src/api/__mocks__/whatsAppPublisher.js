import whatsAppOnAndroid from '../whatsAppOnAndroid';

/**
 * A simulated Android phone whose user confirms, whichever platform the test is for. For another
 * outcome: `add.mockResolvedValueOnce({ result: 'cancelled', reason: null })`.
 */
const whatsAppPublisher = { ...whatsAppOnAndroid, add: jest.fn(whatsAppOnAndroid.add) };

export default whatsAppPublisher;
