import type { QuoteTemplate } from '../entities/quoteTemplate';
import { defineStarterTemplate } from './defineStarterTemplate';

export const STARTER_TEMPLATES: QuoteTemplate[] = [
  {
    serialNumber: 9001,
    name: 'Failed capacitor',
    good: {
      addedTasks: ['Replace dual run capacitor, up to 50 MFD'],
      benefitText: 'Gets you cooling again today.',
    },
    better: {
      addedTasks: ['Install hard-start kit'],
      benefitText: 'Easier starts mean less strain on the compressor.',
    },
    best: {
      addedTasks: ['Replace two-pole contactor', 'Install surge protector'],
      benefitText: 'Renews the other part that wears, and guards against surges.',
    },
  },
  {
    serialNumber: 9002,
    name: 'No ignition',
    good: {
      addedTasks: ['Replace hot surface igniter'],
      benefitText: 'Gets the heat back on today.',
    },
    better: {
      addedTasks: ['Replace flame sensor'],
      benefitText: 'Renews both parts that most often stop a furnace.',
    },
    best: {
      addedTasks: ['Pull and clean burners', 'Combustion analysis and carbon monoxide test'],
      benefitText: 'Clean burners and a safety test for the season.',
    },
  },
  {
    serialNumber: 9003,
    name: 'Clogged drain',
    good: {
      addedTasks: ['Clear condensate drain line'],
      benefitText: 'Gets the water draining again.',
    },
    better: {
      addedTasks: ['Install drain float switch'],
      benefitText: 'Shuts the system off before it can overflow.',
    },
    best: {
      addedTasks: ['Install cleanout trap', 'Clean and treat drain pan'],
      benefitText: 'Slows new clogs and makes them easy to clear.',
    },
  },
  {
    serialNumber: 9004,
    name: 'Low charge (R-410A)',
    good: {
      addedTasks: ['Charge system with refrigerant (labor)', 'R-410A refrigerant, per lb'],
      benefitText: 'Restores cooling for now. Any leak remains.',
    },
    better: {
      addedTasks: ['Electronic leak search'],
      benefitText: 'Looks for where the refrigerant is going.',
    },
    best: {
      addedTasks: ['Repair refrigerant leak, brazed joint', 'Replace liquid line filter drier'],
      benefitText: 'Repairs the leak so the new charge stays in.',
    },
  },
  {
    serialNumber: 9005,
    name: 'Blower motor',
    good: {
      addedTasks: ['Replace PSC blower motor, up to 1/2 HP', 'Replace blower capacitor'],
      benefitText: 'Gets the air moving again.',
    },
    better: {
      addedTasks: ['Pull and clean blower wheel'],
      benefitText: 'A clean wheel moves more air with less strain.',
    },
    best: {
      addedTasks: ['Install media filter cabinet'],
      benefitText: 'Better filtering keeps the new motor clean.',
    },
  },
  {
    serialNumber: 9006,
    name: 'Condenser fan motor',
    good: {
      addedTasks: ['Replace condenser fan motor, up to 1/4 HP', 'Replace single run capacitor'],
      benefitText: 'Gets the outdoor unit running again.',
    },
    better: {
      addedTasks: ['Replace condenser fan blade'],
      benefitText: 'A balanced blade is easier on the new motor.',
    },
    best: {
      addedTasks: ['Clean condenser coil', 'Install surge protector'],
      benefitText: 'Runs cooler, and is guarded against surges.',
    },
  },
  {
    serialNumber: 9007,
    name: 'Burnt contactor',
    good: {
      addedTasks: ['Replace two-pole contactor'],
      benefitText: 'Gets the outdoor unit starting again.',
    },
    better: {
      addedTasks: ['Replace dual run capacitor, up to 50 MFD'],
      benefitText: 'Renews both parts that work on every start.',
    },
    best: {
      addedTasks: ['Install surge protector'],
      benefitText: 'Guards the new parts against surges.',
    },
  },
  {
    serialNumber: 9008,
    name: 'Furnace lights, then quits',
    good: { addedTasks: ['Replace flame sensor'], benefitText: 'Keeps the burners lit.' },
    better: {
      addedTasks: ['Pull and clean burners'],
      benefitText: 'Clean burners give a steady flame.',
    },
    best: {
      addedTasks: ['Gas furnace tune-up'],
      benefitText: 'The whole furnace is checked for the season.',
    },
  },
  {
    serialNumber: 9009,
    name: 'Inducer motor',
    good: {
      addedTasks: ['Replace inducer motor, 80% furnace'],
      benefitText: 'Gets the furnace venting and heating again.',
    },
    better: {
      addedTasks: ['Replace furnace pressure switch'],
      benefitText: 'Renews the safety switch that works with it.',
    },
    best: {
      addedTasks: ['Gas furnace tune-up', 'Install carbon monoxide alarm'],
      benefitText: 'A full check, and an alarm for peace of mind.',
    },
  },
  {
    serialNumber: 9010,
    name: 'Frozen coil',
    good: {
      addedTasks: ['Clean evaporator coil in place', 'Replace 1-inch pleated filter'],
      benefitText: 'Restores airflow through the coil.',
    },
    better: {
      addedTasks: ['Pull and clean blower wheel'],
      benefitText: 'More airflow makes ice less likely.',
    },
    best: {
      addedTasks: ['Install UV coil light'],
      benefitText: 'Helps keep growth off the clean coil.',
    },
  },
  {
    serialNumber: 9011,
    name: 'Heat pump iced up',
    good: {
      addedTasks: ['De-ice outdoor coil and test defrost', 'Replace defrost sensor'],
      benefitText: 'Clears the ice and gets defrost working.',
    },
    better: {
      addedTasks: ['Replace defrost control board'],
      benefitText: 'Renews all of the defrost controls.',
    },
    best: {
      addedTasks: ['Install heat pump risers'],
      benefitText: 'Lifts the unit clear of snow and meltwater.',
    },
  },
  {
    serialNumber: 9012,
    name: 'Boiler relief valve dripping',
    good: { addedTasks: ['Replace boiler relief valve'], benefitText: 'Stops the drip.' },
    better: {
      addedTasks: ['Replace boiler expansion tank'],
      benefitText: 'Fixes the usual cause of high pressure.',
    },
    best: {
      addedTasks: ['Replace fill valve and backflow preventer'],
      benefitText: 'Renews every part that controls pressure.',
    },
  },
  {
    serialNumber: 9013,
    name: 'AC tune-up visit',
    hasDiagnosticFee: false,
    good: { addedTasks: ['AC tune-up'], benefitText: 'Checked and ready for summer.' },
    better: {
      addedTasks: ['Clean condenser coil'],
      benefitText: 'A clean coil cools with less power.',
    },
    best: {
      addedTasks: ['Clean evaporator coil in place', 'Clear condensate drain line'],
      benefitText: 'Clean inside and out, with a clear drain.',
    },
  },
].map(defineStarterTemplate);
