const whatsAppPublisher = {
    offersDownload: true,
    keepsReading: false,
    add: async () => ({ result: 'notInstalled', reason: null }),
};

export default whatsAppPublisher;
