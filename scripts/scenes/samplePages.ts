import type { SceneOptions } from './scene';

const LEASE = `# Flat 4, 18 Alder Row
This agreement is made on 3 March between the landlord and the tenant
named in the schedule. It covers the flat, its fittings and the cycle store.

# 1. Term
The tenancy starts on 1 April and runs for twelve months. After that it
continues from month to month until either side gives notice in writing.

# 2. Rent
The rent is 950 a month, paid in advance on the first working day.
It includes water and the cleaning of the shared stairs. Heating, power
and broadband are paid by the tenant directly to the suppliers.

# 3. Deposit
A deposit of one month's rent is held in a protected account. It is
returned within ten days of the end of the tenancy, less the fair cost
of any damage beyond ordinary wear.

# 4. Repairs
The landlord keeps the roof, walls, drains and boiler in good order.
The tenant reports faults promptly and lets repairs be made at a
reasonable hour, with a full day's notice except in an emergency.

# 5. Use of the flat
The flat is a private home for no more than two people. Pictures may be
hung and one cat may be kept. Walls are painted only by agreement.`;

const INVENTORY = `# Condition on the day of moving in
Each room was checked in daylight. Anything not listed here was clean,
whole and working. Please add your own notes within seven days.

# Hall
Front door with two locks and three sets of keys
Coat rack, mirror and a smoke alarm, tested today

# Kitchen
Oven and hob with four rings, cleaned and in working order
Fridge with a small freezer, one shelf cracked at the corner
Oak table and four chairs, light marks on the table top

# Living room
Grey sofa with two cushions, no stains or tears
Bookcase with five shelves, fixed to the wall
Floor lamp and lined curtains on both windows

# Bedroom
Double bed with a new mattress, still in its cover
Wardrobe with sliding doors and a chest of three drawers

# Meter readings
Electricity 20418, gas 7356, water 1192
The meters are in the cupboard under the stairs.`;

const WELCOME = `# Everything you need for the first week
Dear tenant,

Your keys will be ready at the office from nine on the first of April.
Please bring some proof of who you are and a copy of the signed lease.

The boiler is in the kitchen cupboard, and its guide is in the top drawer.
The stop tap is under the sink. The fuse box is above the front door.

Bins are collected early on Tuesday. Paper and glass go in the green
boxes by the gate, and food waste goes in the small brown bin.

The garden is shared by all six flats. You are welcome to plant in the
bed along the south wall, and the tools in the shed are for everyone.

If anything stops working, call the office on a weekday or leave a note
in the box in the hall. Urgent repairs are made on the same day.

Parcels can be left in the porch, which locks itself at six each evening.
The nearest bus stop is at the end of the road, beside the bakery.

We hope that you will be very happy here.

With best wishes,
The lettings office`;

const daylight = (direction: number) => ({ depth: 0.16, softness: 1, direction, offset: 0.1 });

/** The photos that let someone without a camera try a scan. */
export const SAMPLE_PAGES: Record<string, SceneOptions> = {
  'page-1.jpg': {
    seed: 4,
    paper: { heading: 'Lease Agreement', lines: LEASE.split('\n'), textSize: 13, logo: '#D92B2B' },
    camera: { tilt: 17, pan: -5, spin: -5, fill: 0.86, shift: { x: -0.01, y: -0.03 } },
    desk: { pattern: 'wood', color: '#A06F45' },
    shadows: [daylight(50)],
    noise: 4,
  },
  'page-2.jpg': {
    seed: 2,
    paper: { heading: 'Room Inventory', lines: INVENTORY.split('\n'), textSize: 13, logo: '#1E9E4A' },
    camera: { tilt: 13, pan: 8, spin: 6, fill: 0.86, shift: { x: 0.01, y: -0.02 } },
    desk: { pattern: 'stone', color: '#4B5058' },
    shadows: [daylight(130)],
    noise: 4,
  },
  'page-3.jpg': {
    seed: 7,
    paper: {
      heading: 'Welcome Letter',
      lines: WELCOME.split('\n'),
      textSize: 13,
      logo: '#1F4FD8',
      signature: '#1B3FB5',
    },
    camera: { tilt: 20, pan: 4, spin: 3, fill: 0.88, shift: { x: 0.01, y: -0.04 } },
    desk: { pattern: 'wood', color: '#5A3C2B' },
    shadows: [daylight(200), { depth: 0.32, softness: 0.14, direction: 40, offset: 0.12 }],
    noise: 4,
  },
};
