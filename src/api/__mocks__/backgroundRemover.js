import { ovalMaskPng } from '../../../testing/groupPhoto';

/** Cuts out a fixed oval; `remove.mockResolvedValueOnce(null)` finds no subject. */
const backgroundRemover = { remove: jest.fn(ovalMaskPng) };

export default backgroundRemover;
