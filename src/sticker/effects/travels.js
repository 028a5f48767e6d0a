import { during, easeIn, overshoot, release } from './curves';
import { DIRECTIONS } from './params';

/** The moves whose point is to leave the canvas. */
export const TRAVELS = [
    {
        id: 'slide',
        name: 'Slide',
        cycleMs: 1800,
        directions: DIRECTIONS.rightFirst,
        leavesCanvas: true,
        largest: 0.92,
        whole(phase, { amount, dx, dy, exitX, exitY }) {
            const [leaving, coming] = [during(phase, 0.3, 0.6), during(phase, 0.6, 1)];
            const away = coming > 0 ? overshoot(coming, 0.6) - 1 : 1 - overshoot(1 - leaving, 0.6);
            const rush = amount * (coming > 0 ? release(coming, 1) : easeIn(leaving));
            return {
                x: 1.3 * dx * exitX * away,
                y: 1.3 * dy * exitY * away,
                skew: -0.45 * dx * rush,
                scaleY: 1 + 0.35 * Math.abs(dy) * rush,
            };
        },
    },
    {
        id: 'marquee',
        name: 'Marquee',
        cycleMs: 1800,
        directions: DIRECTIONS.leftFirst,
        leavesCanvas: true,
        whole: (phase, { amount, dx, dy, exitX, exitY }) =>
            [phase, phase - 1].map((travelled) => ({
                x: 1.06 * dx * exitX * travelled,
                y: 1.06 * dy * exitY * travelled,
                scale: 1 - 0.22 * amount * travelled ** 2,
            })),
    },
];
