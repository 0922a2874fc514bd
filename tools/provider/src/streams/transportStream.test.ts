import fc from 'fast-check';
import { liveSegment, segmentsOf } from './media';
import { packetsOf } from './transportStream';

/** Each track's continuity counters, and the times of its frames. */
function tracksOf(bytes) {
  const tracks = new Map();
  for (const packet of packetsOf(bytes)) {
    const pid = packet.readUInt16BE(1) & 0x1fff;
    const track = tracks.get(pid) ?? { counters: [], times: [] };
    tracks.set(pid, track);
    track.counters.push(packet[3] & 15);
    const payload = packet.subarray(packet[3] & 0x20 ? 5 + packet[4] : 4);
    if (packet[1] & 0x40 && payload.readUIntBE(0, 3) === 1) {
      const bits = payload.readUIntBE(9, 5).toString(2).padStart(40, '0');
      track.times.push(parseInt(bits.slice(4, 7) + bits.slice(8, 23) + bits.slice(24, 39), 2));
    }
  }
  return [...tracks.values()].filter(track => track.times.length > 0);
}

const steps = (values, range) => values.slice(1).map((v, i) => (v - values[i] + range) % range);

test.each([
  ['live', 2],
  ['radio', 1],
])('%s has no seam where its file repeats, however long it runs', (name, trackCount) => {
  const seamless = lap => {
    const seam = lap * segmentsOf(name).length;
    const tracks = tracksOf(Buffer.concat([liveSegment(name, seam - 1), liveSegment(name, seam)]));
    expect(tracks).toHaveLength(trackCount);
    for (const { counters, times } of tracks) {
      expect(new Set(steps(counters, 16))).toEqual(new Set([1]));
      expect(Math.min(...steps(times, 2 ** 33))).toBeGreaterThan(0);
      expect(Math.max(...steps(times, 2 ** 33))).toBeLessThan(45_000);
    }
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 20_000 }), seamless), { seed: 1, numRuns: 40 });
});
