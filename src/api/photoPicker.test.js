import * as picker from 'expo-image-picker';
import permissions from './permissions';
import photoPicker from './photoPicker';

jest.mock('expo-image-picker');

const ASSET = { uri: 'file:///cache/ImagePicker/a.jpeg', width: 4, height: 3 };
const PICKED = { canceled: false, assets: [ASSET] };

beforeEach(() => jest.resetAllMocks());

describe.each([
    ['library', picker.requestMediaLibraryPermissionsAsync, picker.launchImageLibraryAsync],
    ['camera', picker.requestCameraPermissionsAsync, picker.launchCameraAsync],
])('the %s', (kind, request, launch) => {
    test('is granted or denied', async () => {
        request.mockResolvedValueOnce({ granted: true, accessPrivileges: 'limited' });
        request.mockResolvedValueOnce({ granted: false, status: 'undetermined' });
        expect(await permissions.request(kind)).toBe('granted');
        expect(await permissions.request(kind)).toBe('denied');
    });

    test('gives a photo as it is, or null when the user backs out', async () => {
        launch
            .mockResolvedValueOnce(PICKED)
            .mockResolvedValueOnce({ canceled: true, assets: null });
        expect(await photoPicker.pick(kind)).toEqual(ASSET);
        expect(await photoPicker.pick(kind)).toBeNull();
        expect(launch).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
    });

    test('fails in words', async () => {
        launch.mockRejectedValue(new Error('Failed to resolve activity'));
        await expect(photoPicker.pick(kind)).rejects.toMatchObject({ code: 'pickerFailed' });
    });
});

test('a photo picked while the app was closed is recovered, or its loss is told', async () => {
    picker.getPendingResultAsync
        .mockResolvedValueOnce(PICKED)
        .mockResolvedValueOnce(null)
        .mockRejectedValueOnce(new Error('Permission Denial'));
    expect(await photoPicker.recoverPending()).toEqual(ASSET);
    expect(await photoPicker.recoverPending()).toBeNull();
    await expect(photoPicker.recoverPending()).rejects.toMatchObject({ code: 'pickerFailed' });
});
