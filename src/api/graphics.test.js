import graphics from './graphics';

test('loads a Skia that draws', async () => {
    const Skia = await graphics.load();
    const surface = Skia.Surface.Make(1, 1);
    surface.getCanvas().clear(Skia.Color('#E41366'));
    expect([...surface.makeImageSnapshot().readPixels()]).toEqual([228, 19, 102, 255]);
});
