// A catalog small enough to hold in the head, for tests that need one and do not care which.
import { anOffering, aWine, aWinery } from './factories.js';

const providers = [
  aWinery({
    id: 'larkspur',
    name: 'Larkspur Bench Cellars',
    lat: 38.459,
    lng: -122.42,
    priceTier: 3,
    isPartner: true,
    amenities: ['cave', 'views'],
    tastingTypes: ['seated', 'tour'],
    description: 'Cabernet from the gravel of the western bench.',
  }),
  aWinery({
    id: 'fogline',
    name: 'Fog Hollow Vineyards',
    lat: 38.256,
    lng: -122.35,
    priceTier: 1,
    amenities: ['dog friendly', 'picnic area'],
  }),
  aWinery({
    id: 'quail',
    name: 'Quail Gate Winery',
    lat: 38.505,
    lng: -122.46,
    priceTier: 1,
    tastingTypes: ['standing'],
    amenities: ['dog friendly'],
  }),
  aWinery({
    id: 'bare',
    name: 'Toyon Flat Winery',
    lat: 38.578,
    lng: -122.58,
    priceTier: null,
    tastingTypes: [],
  }),
  aWinery({ id: 'inn', type: 'lodging', name: 'Millrace Inn', lat: 38.402, lng: -122.361, tastingTypes: [] }),
  aWinery({
    id: 'aloft',
    type: 'balloon',
    name: 'First Light Balloons',
    lat: 38.4,
    lng: -122.365,
    tastingTypes: [],
  }),
];

const wineOf = (wineryId, id, name, varietal, style) =>
  aWine({
    id,
    wineryId,
    producer: providers.find((provider) => provider.id === wineryId).name,
    name,
    varietal,
    style,
  });

const wines = [
  wineOf('larkspur', 'larkspur-cab', 'Bench Cabernet Sauvignon', 'Cabernet Sauvignon', 'red'),
  wineOf('larkspur', 'larkspur-merlot', 'Creekside Merlot', 'Merlot', 'red'),
  wineOf('fogline', 'fogline-sauvignon', 'Morning Sauvignon Blanc', 'Sauvignon Blanc', 'white'),
  wineOf('fogline', 'fogline-chardonnay', 'Carneros Chardonnay', 'Chardonnay', 'white'),
  wineOf('fogline', 'fogline-pinot', 'Carneros Pinot Noir', 'Pinot Noir', 'red'),
  wineOf('quail', 'quail-zin', 'Old Vine Zinfandel', 'Zinfandel', 'red'),
  wineOf('quail', 'quail-rose', 'Rosé of Grenache', 'Grenache', 'rosé'),
  aWine({ id: 'ridge-cab', producer: 'Ridge', name: 'Cabernet', vintage: 2019 }),
];

const offerings = [
  anOffering({
    id: 'larkspur-tasting',
    providerId: 'larkspur',
    title: 'Bench Tasting',
    price: 8500,
    capacity: 4,
    wineIds: ['larkspur-cab', 'larkspur-merlot'],
  }),
  anOffering({
    id: 'larkspur-cave',
    providerId: 'larkspur',
    title: 'Cave and Library Tour',
    price: 15000,
    tastingType: 'tour',
    exclusive: true,
    instantBook: false,
    cancelHours: 48,
    wineIds: ['larkspur-cab'],
  }),
  anOffering({
    id: 'fogline-tasting',
    providerId: 'fogline',
    title: 'Garden Tasting',
    price: 3500,
    times: ['11:00', '16:00'],
    wineIds: ['fogline-sauvignon', 'fogline-chardonnay', 'fogline-pinot'],
  }),
  anOffering({
    id: 'quail-bar',
    providerId: 'quail',
    title: 'At the Bar',
    price: 0,
    tastingType: 'standing',
    wineIds: ['quail-zin', 'quail-rose'],
  }),
  anOffering({
    id: 'inn-room',
    providerId: 'inn',
    title: 'Garden Room',
    price: 32000,
    priceUnit: 'night',
    tastingType: null,
    maxParty: 4,
    durationMin: 1200,
    times: ['15:00'],
    capacity: 2,
  }),
  anOffering({
    id: 'aloft-sunrise',
    providerId: 'aloft',
    title: 'Sunrise Flight',
    price: 29500,
    tastingType: null,
    times: ['06:30'],
    balloon: {
      launchSite: 'The field behind Millrace Inn',
      meetMinutesBefore: 45,
      weightGuidance: 'The pilot balances the basket by weight, so give your true weight with clothes on.',
      clothingGuidance: 'Wear layers, a hat and flat closed shoes.',
      safetySheet: Array.from(
        { length: 12 },
        (_, index) =>
          `Rule ${index + 1}. Follow the pilot at all times, hold the handles inside the basket, and bend your knees for landing.`,
      ).join('\n\n'),
    },
  }),
];

export const SMALL_VALLEY = { providers, wines, offerings };
