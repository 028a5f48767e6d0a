/** Grants everything; `request.mockResolvedValueOnce('denied')` refuses. */
const permissions = {
    request: jest.fn(async () => 'granted'),
    isLibraryRefused: jest.fn(async () => false),
    openSettings: jest.fn(async () => {}),
};

export default permissions;
