import { NativeModules } from 'react-native';

jest.mock('./files');

// The library looks for its native module as it is loaded.
const detect = jest.fn();
NativeModules.FaceDetection = { detect };
const faceDetector = require('./faceDetector').default;

const frameAt = (left) => ({ left, top: 40, width: 50, height: 60 });

test("ML Kit's faces come back left to right, their roll clockwise", async () => {
    detect.mockResolvedValue([{ frame: frameAt(300), rotationZ: 20 }, { frame: frameAt(-5) }]);
    expect(await faceDetector.detect('group.jpg')).toEqual([
        { x: -5, y: 40, w: 50, h: 60, roll: 0 },
        { x: 300, y: 40, w: 50, h: 60, roll: -20 },
    ]);
    expect(detect).toHaveBeenCalledWith('file:///documents/stickers/group.jpg', {
        performanceMode: 'accurate',
        minFaceSize: 0.02,
    });
});

test('a failure is not taken for a photo without faces', async () => {
    detect.mockResolvedValueOnce([]).mockRejectedValueOnce(new Error('Face detection failed'));
    expect(await faceDetector.detect('wall.jpg')).toEqual([]);
    await expect(faceDetector.detect('wall.jpg')).rejects.toMatchObject({ code: 'detectorFailed' });
});
