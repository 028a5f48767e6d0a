/** Grants everything; `request.mockResolvedValueOnce('denied')` refuses. */
const permissions = {
    request: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
};

export default permissions;
