/** Keeps the `capacity` values last asked for. Returns `get(key, make)`. */
export function recentCache(capacity, onEvict) {
    const values = new Map();
    return (key, make) => {
        const value = values.has(key) ? values.get(key) : make();
        values.delete(key);
        values.set(key, value);
        if (values.size > capacity) {
            const [[oldestKey, oldest]] = values;
            values.delete(oldestKey);
            onEvict?.(oldest);
        }
        return value;
    };
}
