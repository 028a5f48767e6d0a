/** As long as a sticker's text can be. */
export const LONGEST_PHRASE =
    'I said I would be there in five minutes and that is still true, I just never said which five minutes';

/** A phrase in each script that the app's own fonts cover. */
export const GREETINGS = {
    spanish: '¿Qué pasó, Ñoño?',
    vietnamese: 'Chúc mừng năm mới',
    turkish: 'İyi şanslar ağabey',
    russian: 'Спокойной ночи',
    greek: 'Χρόνια πολλά',
    arabic: 'كل عام وأنتم بخير',
    hebrew: 'שבת שלום',
    hindi: 'जन्मदिन मुबारक',
    bengali: 'শুভ জন্মদিন',
    tamil: 'காலை வணக்கம்',
    thai: 'ขอบคุณที่ช่วยนะ',
};
