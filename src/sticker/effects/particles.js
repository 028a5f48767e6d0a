import range from 'lodash/range';
import { BLUE, colorAt, CYAN, GOLD, ORANGE, PARTY, PINK, RED, VIOLET, WHITE } from './colors';
import { cosine, during, easeOut, hump, jitter, mix, noise, sine, stepOf, wrapped } from './curves';
import { DIRECTIONS } from './params';
import { drifting, presence, swarm } from './swarm';

function fireworks(phase, { amount }) {
    const centres = [
        [-0.5, -0.52],
        [0.52, 0.5],
        [0.5, -0.5],
        [-0.5, 0.52],
    ];
    return centres.flatMap(([u, v], burst) => {
        const life = during(wrapped(phase + 0.2 - burst / 4), 0, 0.6);
        return range(20).map((ray) => {
            const reach = easeOut(life) * (0.3 + 0.12 * amount) * (ray % 2 ? 0.6 : 1);
            return {
                shape: ray % 2 ? 'dot' : 'streak',
                color: colorAt(PARTY, burst + (ray % 2)),
                u: u + reach * sine(ray / 20),
                v: v - reach * cosine(ray / 20),
                turn: ray * 18,
                size: (ray % 2 ? 22 : 70) * hump(life ** 0.7),
            };
        });
    });
}

/** The sticker makes room, and small seeded shapes move round it. */
export const PARTICLES = [
    {
        id: 'hearts',
        name: 'Hearts',
        largest: 0.78,
        directions: DIRECTIONS.rising,
        particles: swarm(15, 96, (life, lane, at, { sign }) => ({
            shape: 'heart',
            color: at % 3 ? RED : PINK,
            behind: Math.abs(lane) < 0.6,
            u: 0.95 * lane + 0.06 * sine(life + noise(at)),
            v: drifting(life, at, sign, 0.8),
            turn: 16 * sine(life + noise(at) + 0.25),
        })),
    },
    {
        id: 'confetti',
        name: 'Confetti',
        directions: DIRECTIONS.falling,
        particles: swarm(34, 44, (life, lane, at, { sign }) => ({
            shape: at % 4 ? 'paper' : 'dot',
            color: colorAt(PARTY, at),
            behind: at % 3 > 0,
            u: lane + 0.05 * sine(2 * life + noise(at)),
            v: drifting(life, at, sign, 1.1),
            turn: 360 * (noise(at, 1) + life * jitter(at, 2)),
            scaleY: cosine(2 * life + noise(at, 3)),
        })),
    },
    {
        id: 'sparkles',
        name: 'Sparkles',
        particles: swarm(13, 104, (life, lane, at, { h }) => {
            const [angle, reach] = [lane / 2, at % 3 ? 0.95 : 0.6];
            return {
                shape: 'sparkle',
                color: at % 3 ? GOLD : '#FFF3A6',
                u: reach * sine(angle),
                v: reach * cosine(angle) * Math.min(1, 0.3 + h / 450),
                turn: 70 * (life - 0.35),
                scale: hump(during(life, 0, 0.7)),
            };
        }),
    },
    {
        id: 'snow',
        name: 'Snow',
        cycleMs: 1600,
        particles: swarm(16, 62, (life, lane, at) => ({
            shape: 'snowflake',
            color: WHITE,
            behind: at % 3 > 0,
            u: lane + 0.05 * sine(life + noise(at)),
            v: drifting(life, at, 1, 0.55),
            turn: 120 * life * jitter(at, 4),
        })),
    },
    {
        id: 'emoji',
        name: 'Emoji burst',
        cycleMs: 1200,
        largest: 0.7,
        particles: swarm(8, 130, (life, lane, at) => {
            const reach = mix(0.4, 1.2, easeOut(life));
            return {
                shape: 'emoji',
                color: GOLD,
                variant: at,
                behind: true,
                u: reach * sine(lane / 2),
                v: reach * cosine(lane / 2),
                turn: 40 * life * jitter(at, 5),
            };
        }),
    },
    { id: 'fireworks', name: 'Fireworks', particles: fireworks },
    {
        id: 'bubbles',
        name: 'Bubbles',
        cycleMs: 1600,
        particles: swarm(13, 84, (life, lane, at) => ({
            shape: 'bubble',
            color: at % 2 ? CYAN : '#7FA8FF',
            u: lane + 0.04 * sine(2 * life + noise(at)),
            v: drifting(life, at, -1, 0.7),
            scale: easeOut(life) * (1 - during(life, 0.94, 1)),
            scaleY: 0.94 + 0.06 * sine(3 * life),
        })),
    },
    {
        id: 'music',
        name: 'Music',
        largest: 0.74,
        directions: DIRECTIONS.sideways,
        whole: (phase, { amount }) => ({ turn: 2.5 * amount * sine(phase) }),
        particles: swarm(8, 96, (life, lane, at, { sign }) => ({
            shape: 'note',
            color: colorAt([VIOLET, PINK, BLUE, ORANGE], at),
            u: sign * (0.7 * lane + 0.6 * life - 0.3),
            v: (at % 2 ? 0.82 : -0.82) + 0.18 * sine(2 * life),
            turn: 18 * cosine(2 * life),
        })),
    },
    {
        id: 'sunburst',
        name: 'Sunburst',
        cycleMs: 1000,
        largest: 0.76,
        directions: DIRECTIONS.turning,
        whole: (phase, { amount }) => ({ scale: 1 + 0.04 * amount * sine(phase) }),
        particles: (phase, { sign }) =>
            [ORANGE, GOLD].map((color, at) => ({
                shape: 'rays',
                color,
                behind: true,
                u: 0,
                v: 0,
                size: at ? 488 : 430,
                turn: 36 * (sign * phase + at / 2),
            })),
    },
    {
        id: 'dizzy',
        name: 'Dizzy',
        largest: 0.94,
        headroom: 110,
        cycleMs: 1200,
        directions: DIRECTIONS.turning,
        whole: (phase, { amount }) => ({
            turn: 4 * amount * sine(phase),
            skew: 0.05 * amount * (cosine(phase) - 1),
        }),
        particles: (phase, { amount, sign, h }) =>
            range(5).map((at) => {
                const angle = sign * phase + at / 5;
                const near = -cosine(angle);
                return {
                    shape: 'star',
                    color: GOLD,
                    behind: near < 0,
                    u: 0.9 * sine(angle),
                    v: -Math.min(0.8, 0.15 + h / 480) + 0.14 * near - 0.06 * sine(angle),
                    size: (50 + 26 * amount) * (1 + 0.25 * near),
                    turn: 360 * angle,
                };
            }),
    },
    {
        id: 'snooze',
        name: 'Snooze',
        largest: 0.94,
        headroom: 130,
        cycleMs: 1800,
        directions: DIRECTIONS.sideways,
        whole: (phase, { amount }) => ({ scaleY: 1 - 0.1 * amount * hump(phase) ** 2, pivotY: 1 }),
        particles: (phase, { amount, sign, h }) =>
            range(3).map((at) => {
                const life = wrapped(phase + at / 3 + 0.15);
                return {
                    shape: 'snore',
                    color: '#A9C7FF',
                    u: sign * (mix(0.1, 1, life) + 0.06 * sine(2 * life)),
                    v: -Math.min(0.6, h / 600) - 0.45 * life,
                    size: (70 + 50 * amount) * mix(0.45, 1, life) * presence(life),
                    turn: sign * (12 + 10 * sine(life)),
                };
            }),
    },
    {
        id: 'tears',
        name: 'Tears',
        cycleMs: 1000,
        largest: 0.76,
        whole: (phase, { amount }) => ({ y: 5 * amount * sine(3 * phase) }),
        particles: swarm(12, 70, (life, lane, at) => {
            const side = at % 2 ? 1 : -1;
            const climb = 1.7 + 0.7 * lane;
            return {
                shape: 'drop',
                color: '#3DB4FF',
                behind: life < 0.4,
                u: side * mix(0.3, 1, easeOut(life * 0.8)),
                v: -0.35 - climb * life + 3 * life ** 2,
                turn: -side * mix(150, 0, easeOut(life)),
            };
        }),
    },
    {
        id: 'zap',
        name: 'Zap',
        cycleMs: 1000,
        whole(phase, { amount }) {
            const step = stepOf(phase, 8);
            return step % 4
                ? { x: 5 * amount * jitter(step, 1), y: 5 * amount * jitter(step, 2) }
                : {};
        },
        particles(phase, { amount, h }) {
            const step = stepOf(phase, 8);
            return range(5).map((at) => {
                const angle = (at + (step % 2) / 2 + 0.25 * jitter(step, at)) / 5;
                return {
                    shape: 'bolt',
                    color: GOLD,
                    behind: true,
                    u: 1.1 * sine(angle),
                    v: -1.1 * cosine(angle) * Math.min(1, 0.3 + h / 450),
                    size: (80 + 40 * amount) * mix(0.7, 1, noise(step, at, 2)),
                    turn: 360 * angle,
                };
            });
        },
    },
].map((effect) => ({ largest: 0.82, ...effect }));
