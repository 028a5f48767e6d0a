const packPicker = {
    pick: jest.fn(async () => null),

    /** Has the user choose a file of these bytes the next time the picker opens. */
    choose: (bytes) =>
        packPicker.pick.mockResolvedValueOnce({ size: bytes.length, read: async () => bytes }),
};

export default packPicker;
