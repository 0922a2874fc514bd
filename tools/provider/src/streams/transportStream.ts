const PACKET_SIZE = 188;
const TICKS_A_SECOND = 90_000;
/** Timestamps have 33 bits, one more than JavaScript's bit operators. */
const TIMESTAMP_RANGE = 2 ** 33;

export function* packetsOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at + PACKET_SIZE <= bytes.length; at += PACKET_SIZE) {
    yield bytes.subarray(at, at + PACKET_SIZE);
  }
}

const pidOf = (packet: Buffer): number => packet.readUInt16BE(1) & 0x1fff;
const hasPayload = (packet: Buffer): boolean => (packet.readUInt8(3) & 0x10) !== 0;

/** How far each track's continuity counter moves in one pass through the file. */
export function countPackets(bytes: Buffer): Map<number, number> {
  const counts = new Map<number, number>();
  for (const packet of packetsOf(bytes)) {
    counts.set(pidOf(packet), (counts.get(pidOf(packet)) ?? 0) + Number(hasPayload(packet)));
  }
  return counts;
}

function shiftClockReference(field: Buffer, ticks: number): void {
  const old = field.readUInt32BE(0) * 2 + (field.readUInt8(4) >> 7);
  const time = (old + ticks) % TIMESTAMP_RANGE;
  field.writeUInt32BE(Math.floor(time / 2), 0);
  field.writeUInt8((field.readUInt8(4) & 0x7f) | ((time % 2) << 7), 4);
}

/** A PTS or DTS is cut into 3, 15 and 15 bits, each followed by a marker bit. */
function shiftTimestamp(field: Buffer, ticks: number): void {
  const old =
    ((field.readUInt8(0) >> 1) & 7) * 2 ** 30 +
    (field.readUInt16BE(1) >> 1) * 2 ** 15 +
    (field.readUInt16BE(3) >> 1);
  const time = (old + ticks) % TIMESTAMP_RANGE;
  field.writeUInt8((field.readUInt8(0) & 0xf1) | (Math.floor(time / 2 ** 30) << 1), 0);
  field.writeUInt16BE(((Math.floor(time / 2 ** 15) % 2 ** 15) << 1) | 1, 1);
  field.writeUInt16BE(((time % 2 ** 15) << 1) | 1, 3);
}

function shiftTimes(packet: Buffer, ticks: number): void {
  const hasAdaptation = (packet.readUInt8(3) & 0x20) !== 0;
  if (hasAdaptation && packet.readUInt8(4) > 0 && packet.readUInt8(5) & 0x10) {
    shiftClockReference(packet.subarray(6), ticks);
  }
  const payload = packet.subarray(hasAdaptation ? 5 + packet.readUInt8(4) : 4);
  const startsFrame = packet.readUInt8(1) & 0x40 && payload.readUIntBE(0, 3) === 1;
  const present = startsFrame ? payload.readUInt8(7) : 0;
  if (present & 0x80) {
    shiftTimestamp(payload.subarray(9), ticks);
  }
  if (present & 0x40) {
    shiftTimestamp(payload.subarray(14), ticks);
  }
}

export interface Loop {
  durationSec: number;
  packetCounts: Map<number, number>;
}

/** A copy of `segment` as it is on lap `lap` of a looping file, so that a player sees no seam. */
export function onLap(segment: Buffer, lap: number, loop: Loop): Buffer {
  const copy = Buffer.from(segment);
  for (const packet of packetsOf(copy)) {
    const flags = packet.readUInt8(3);
    const counter = flags + lap * (loop.packetCounts.get(pidOf(packet)) ?? 0);
    packet.writeUInt8((flags & 0xf0) | (counter & 0x0f), 3);
    shiftTimes(packet, lap * loop.durationSec * TICKS_A_SECOND);
  }
  return copy;
}
