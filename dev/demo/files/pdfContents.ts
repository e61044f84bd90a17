import type { PdfContent } from './renderFiles';

export function buildContract(title: string, partner: string, responseHours: number): PdfContent {
  return {
    title,
    subtitle: `Termoservis Brno s.r.o. and ${partner}`,
    pages: [
      {
        '1. Scope': {
          'Heat pumps and boilers': 'twice a year',
          'Refrigerant leak test': 'once a year',
          'Air filter replacement': 'every quarter',
        },
        '2. Response times': {
          'Loss of heating or cooling': `${responseHours} hours`,
          'Other faults': '2 working days',
          'Telephone support': 'Monday to Friday, 7:00 to 17:00',
        },
        '3. Prices without VAT': {
          'Annual fee': 'CZK 18,400',
          'Work outside the scope': 'CZK 890 an hour',
          Travel: 'CZK 16 a kilometre',
        },
      },
      {
        '4. Term': {
          Duration: '24 months',
          'Notice period': '3 months',
          'Invoices due': '14 days',
        },
        Signatures: {
          'For Termoservis Brno s.r.o.': 'Petr Dvořák',
          [`For ${partner}`]: 'Alena Veselá',
        },
      },
    ],
  };
}

export function buildPriceList(hourlyRate: number): PdfContent {
  return {
    title: 'Ceník 2027',
    subtitle: 'Price list. All prices are without VAT.',
    pages: [
      {
        Labour: {
          Technician: `CZK ${hourlyRate} an hour`,
          'Emergency call-out': 'CZK 2,400',
          Travel: 'CZK 16 a kilometre',
        },
        Inspections: {
          'Heat pump up to 16 kW': 'CZK 3,200',
          'Gas boiler': 'CZK 1,850',
          'Cold room': 'CZK 2,700',
          'Air handling unit': 'CZK 4,100',
        },
        Material: {
          'Refrigerant R32': 'CZK 1,150 a kilogram',
          'Pocket filter M5': 'CZK 420',
          'Door seal': 'CZK 310 a metre',
        },
      },
    ],
  };
}

export const SERVICE_MANUAL: PdfContent = {
  title: 'AW-12 service manual',
  subtitle: 'Air-to-water heat pump, split version',
  pages: [
    {
      'Operating values': {
        'Water pressure': '1.0 to 2.0 bar',
        'Flow temperature': '25 to 60 °C',
        'Minimum flow': '18 l/min',
        'Refrigerant charge': 'R32, 1.84 kg',
      },
      'Annual inspection': {
        'Clean the evaporator': '20 min',
        'Clean the magnetic filter': '15 min',
        'Check the expansion vessel': '10 min',
        'Test for leaks': '25 min',
      },
    },
    {
      'Error codes': {
        'E03 Low water flow': 'Clean the filter',
        'E07 High pressure': 'Vent the circuit',
        'E12 Fan blocked': 'Remove ice',
        'E21 Sensor fault': 'Replace sensor T4',
      },
    },
  ],
};

export const SAFETY_RULES: PdfContent = {
  title: 'Working with refrigerants',
  subtitle: 'Safety rules for service technicians',
  pages: [
    {
      'Before you start': {
        'Ventilate the room': 'at least 10 minutes',
        'Remove ignition sources': 'within 3 metres',
        'Wear gloves and goggles': 'always',
      },
      Cylinders: {
        'Highest fill level': '80 %',
        'Highest storage temperature': '50 °C',
        Transport: 'upright and strapped',
      },
    },
  ],
};
