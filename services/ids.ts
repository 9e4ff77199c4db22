import { bytesToHex } from '@noble/hashes/utils.js';

import type { Device } from './ports';

export const newId = (device: Device): string => bytesToHex(device.randomBytes(8));
