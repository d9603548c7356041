import { TIER_NAMES } from '../../domain/entities/documentParts';
import type { Task } from '../../domain/entities/task';
import { searchTasks } from '../../domain/priceBook/taskSearch';
import { calculateTaskPriceCents } from '../../domain/pricing';
import { getStarterTask, STARTER_TASKS } from '../../domain/starterTasks';
import { STARTER_TEMPLATES } from '../../domain/starterTemplates';
import { buildTask } from '../../testHelpers/builders';

function searchNames(query: string, tasks: Task[] = STARTER_TASKS) {
  return searchTasks(tasks, query).map(task => task.name);
}

describe('starter tasks', () => {
  it('include at least 200 repairs in at least 12 categories', () => {
    expect(STARTER_TASKS.length).toBeGreaterThanOrEqual(200);
    expect(new Set(STARTER_TASKS.map(task => task.category)).size).toBeGreaterThanOrEqual(12);
  });

  it.each(['id', 'name'] as const)('each have their own %s', field => {
    expect(new Set(STARTER_TASKS.map(task => task[field])).size).toBe(STARTER_TASKS.length);
  });

  it.each(['R-410A', 'R-22', 'R-454B', 'R-32'])(
    'add no labor for each pound of %s',
    refrigerant => {
      expect(getStarterTask(`${refrigerant} refrigerant, per lb`).laborHours).toBe(0);
    },
  );

  // The bounds are consumer prices published by US contractors and cost guides.
  it.each([
    [/^AC tune-up/, 99, 169],
    [/run capacitor/, 95, 275],
    [/contactor/, 200, 400],
    [/hard-start/, 300, 450],
    [/condenser fan motor/, 495, 1_200],
    [/Replace (two-stage )?compressor(,|$)/, 1_200, 4_000],
    [/AC control board/, 395, 900],
    [/Repair (refrigerant|coil) leak/, 200, 1_500],
    [/clean (condenser|evaporator) coil/i, 100, 800],
    [/Replace condensate pump$/, 250, 500],
    [/disconnect box/, 250, 500],
    [/Clear condensate/, 75, 250],
    [/TXV, bolt-on/, 350, 450],
    [/TXV/, 100, 800],
    [/Replace (evaporator|condenser) coil/, 650, 4_200],
    [/reversing valve$/, 600, 1_300],
    [/R-410A/, 40, 100],
    [/R-22/, 90, 250],
    [/R-32/, 30, 65],
    [/(surface|spark) igniter/, 100, 250],
    [/flame sensor/, 80, 250],
    [/PSC blower motor/, 300, 900],
    [/ECM blower motor/, 800, 1_800],
    [/blower capacitor/, 100, 250],
    [/inducer motor/, 400, 1_100],
    [/furnace control board/, 300, 650],
    [/gas valve/, 200, 800],
    [/Replace.*heat exchanger/, 1_000, 3_000],
    [/Install.*thermostat/, 190, 480],
    [/24-volt transformer/, 100, 250],
    [/thermocouple/, 100, 300],
    [/limit switch/, 100, 375],
    [/pressure switch/, 150, 450],
    [/fan relay/, 100, 300],
    [/heating element/, 125, 400],
    [/flue pipe/, 300, 700],
    [/circulator/, 400, 750],
    [/expansion tank/, 200, 500],
    [/relief valve/, 100, 250],
    [/Boiler cleaning/, 150, 350],
    [/Flush boiler/, 300, 600],
    [/boiler igniter/, 150, 300],
    [/tune-up, single zone/, 140, 380],
    [/deep clean, first head/, 250, 350],
  ])(
    'price %s between $%i and $%i at $150 an hour and 100%% markup',
    (namePattern, lowDollars, highDollars) => {
      const prices = STARTER_TASKS.filter(task => namePattern.test(task.name)).map(
        task =>
          calculateTaskPriceCents(task, { hourlyRateCents: 15_000, partsMarkupPct: 100 }) / 100,
      );

      expect(prices).not.toHaveLength(0);
      expect(prices.filter(price => price < lowDollars || price > highDollars)).toEqual([]);
    },
  );
});

it('ships at least 12 templates with three filled tiers', () => {
  const fullTemplates = STARTER_TEMPLATES.filter(({ tiers }) =>
    TIER_NAMES.every(tierName => tiers[tierName].lines.length > 0),
  );

  expect(new Set(fullTemplates.map(template => template.id)).size).toBeGreaterThanOrEqual(12);
});

describe('searchTasks', () => {
  it('matches every word in any order and case', () => {
    expect(searchNames('SENSOR flame repl')).toEqual(['Replace flame sensor']);
  });

  it('ignores accents', () => {
    expect(searchNames('jose', [buildTask({ name: 'José’s special' })])).toHaveLength(1);
  });

  it('ranks name matches above category and notes matches', () => {
    const tasks = [
      buildTask({ name: 'Flush', category: 'Boiler' }),
      buildTask({ name: 'Boiler valve' }),
    ];

    expect(searchNames('boiler', tasks)).toEqual(['Boiler valve', 'Flush']);
  });

  it.each([
    ['freon', 'R-22 refrigerant, per lb'],
    ['ignitor', 'Replace hot surface igniter'],
    ['tstat', 'Move thermostat'],
    ['expansion valve', 'Replace TXV, brazed'],
    ['txv', 'Replace electronic expansion valve (EEV)'],
    ['r410a', 'R-410A refrigerant, per lb'],
  ])('finds %j in %j', (query, expectedName) => {
    expect(searchNames(query)).toContain(expectedName);
  });
});
