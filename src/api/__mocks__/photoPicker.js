/** Always picks a photo; `pick.mockResolvedValueOnce(null)` backs out. */
const photoPicker = {
    pick: jest.fn(async () => ({ uri: 'file:///cache/group.jpg' })),
    recoverPending: jest.fn(async () => null),
};

export default photoPicker;
