/** Read what was shared from `sharing.share.mock.calls`. */
const sharing = { share: jest.fn(async () => {}) };

export default sharing;
