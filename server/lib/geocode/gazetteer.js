// House-number anchors along the valley's roads. Each stretch lists the towns that its mail may be addressed to.
import { stretchesIn, stretchOf } from './stretch.js';

const ST_HELENA_HIGHWAY = { along: ['Highway 29'], also: ['Highway 29', 'Highway 128'] };
const MID_VALLEY = ['Oakville', 'Rutherford', 'Yountville', 'Napa', 'St. Helena'];
const UP_VALLEY = ['St. Helena', 'Calistoga'];

// The two long roads change their names and restart their numbers from town to town.
const LONG_ROADS = [
  stretchOf('St. Helena Highway', {
    ...ST_HELENA_HIGHWAY,
    towns: MID_VALLEY,
    anchors: '7415@38.4193,-122.3889 7856@38.4375,-122.4025 8164@38.4432,-122.4067 8440@38.4551,-122.4149',
  }),
  stretchOf('St. Helena Highway South', {
    ...ST_HELENA_HIGHWAY,
    towns: ['St. Helena', 'Rutherford'],
    anchors: `
      254@38.4924,-122.4527 1091@38.4851,-122.4461 1563@38.4777,-122.4383 1960@38.4606,-122.4221`,
  }),
  stretchOf('Main Street', {
    along: ['Highway 29'],
    towns: ['St. Helena'],
    anchors: '1000@38.5021,-122.4643 1429@38.5060,-122.4715 2555@38.5147,-122.4847',
  }),
  stretchOf('St. Helena Highway North', {
    ...ST_HELENA_HIGHWAY,
    towns: UP_VALLEY,
    anchors: `
      2812@38.5189,-122.4890 3358@38.5408,-122.5071 3718@38.5538,-122.5208 4455@38.5645,-122.5635`,
  }),
  stretchOf('Foothill Boulevard', {
    along: ['Highway 29', 'Highway 128'],
    towns: ['Calistoga'],
    anchors: '810@38.5745,-122.5768 2448@38.5822,-122.5950',
  }),
  stretchOf('Lincoln Avenue', {
    along: ['Lake County Highway'],
    towns: ['Calistoga'],
    anchors: '1250@38.5772,-122.5797 1712@38.5830,-122.5765',
  }),
  stretchOf('Silverado Trail', {
    towns: ['Napa', 'Yountville', 'Oakville', 'Rutherford', 'St. Helena'],
    anchors: `
      2125@38.3302,-122.2794 3286@38.3567,-122.2864 4057@38.3571,-122.2902 4240@38.3675,-122.2946
      5014@38.3707,-122.2989 5330@38.3870,-122.3127 5766@38.3994,-122.3254 6236@38.4209,-122.3381
      7257@38.4366,-122.3525 7850@38.4628,-122.3711 8711@38.4862,-122.4046`,
  }),
  stretchOf('Silverado Trail South', {
    along: ['Silverado Trail'],
    towns: ['St. Helena'],
    anchors: '999@38.5052,-122.4396 1680@38.4885,-122.4071',
  }),
  stretchOf('Silverado Trail North', {
    along: ['Silverado Trail'],
    towns: UP_VALLEY,
    anchors: `
      2900@38.5275,-122.4834 3522@38.5460,-122.4928 3942@38.5632,-122.5101 4550@38.5755,-122.5494`,
  }),
  stretchOf('Silverado Trail', {
    towns: ['Calistoga'],
    anchors: '331@38.5829,-122.5664 965@38.5877,-122.5750',
  }),
];

export const STRETCHES = [
  ...LONG_ROADS,
  ...stretchesIn(['Napa'], {
    'Main Street': '902@38.2995,-122.2852 1400@38.3030,-122.2875',
    'First Street': '610@38.3016,-122.2815 1450@38.2985,-122.2895',
    'Trancas Street': '588@38.3261,-122.2833 1000@38.3247,-122.2965',
    'Big Ranch Road': '2120@38.3310,-122.2898 4036@38.3502,-122.3019 4324@38.3623,-122.3098',
    'Monticello Road': '2970@38.3575,-122.2119 4541@38.3948,-122.2107',
    'Soda Canyon Road': '1060@38.3581,-122.2816 2001@38.3910,-122.2912 3148@38.4312,-122.2948',
    'Atlas Peak Road': '1019@38.3386,-122.2623 3201@38.3955,-122.2425 4069@38.4271,-122.2495',
    'Coombsville Road': '1000@38.2960,-122.2700 2031@38.2935,-122.2501',
    'Redwood Road': '3104@38.3212,-122.3436 4411@38.3382,-122.3902',
    'Mount Veeder Road': '1022@38.3376,-122.3628 1999@38.3606,-122.4018 3875@38.3934,-122.4587',
    'Dry Creek Road': '2253@38.3302,-122.3437 4983@38.3656,-122.3881 6476@38.4099,-122.4578',
    'Old Sonoma Road': '3234@38.2817,-122.3235 5400@38.2558,-122.3413',
    'Dealy Lane': '1134@38.2629,-122.3416 1285@38.2689,-122.3482',
    'Los Carneros Avenue': '1044@38.2534,-122.3309 1500@38.2500,-122.3254',
    'Cuttings Wharf Road': '1250@38.2461,-122.3141 2212@38.2361,-122.3114',
    'Las Amigas Road': '1016@38.2354,-122.3143 2258@38.2317,-122.3290 2750@38.2308,-122.3488',
    'Hagen Road': '1000@38.3170,-122.2740 4029@38.3234,-122.2250',
    'Devlin Road': '129@38.2383,-122.2694 499@38.2231,-122.2630',
  }),
  ...stretchesIn(['Yountville', 'Napa'], {
    'Solano Avenue': '5055@38.3539,-122.3350 5225@38.3638,-122.3390 6155@38.3869,-122.3517',
    'Hoffman Lane': '2030@38.3857,-122.3532 2100@38.3836,-122.3545',
    'Washington Street': '6170@38.3873,-122.3485 6640@38.4044,-122.3650',
    'State Lane': '1005@38.4225,-122.3487 1278@38.4351,-122.3555',
  }),
  ...stretchesIn(MID_VALLEY, {
    'Oakville Cross Road': '500@38.4576,-122.3667 750@38.4492,-122.3802 1187@38.4363,-122.4015',
    'Money Road': '7711@38.4462,-122.3863 7900@38.4526,-122.3934',
    'Oakville Grade': '1551@38.4113,-122.4108 1601@38.4214,-122.4149',
    'Rutherford Road': '875@38.4640,-122.4027 1140@38.4595,-122.4212',
    'Conn Creek Road': '8700@38.4700,-122.3977 8895@38.4793,-122.4079',
    'Galleron Lane': '950@38.4812,-122.4243 1178@38.4745,-122.4321',
  }),
  ...stretchesIn(['St. Helena'], {
    'Zinfandel Lane': '3@38.4977,-122.4272 588@38.4873,-122.4374',
    'Inglewood Avenue': '1919@38.4829,-122.4555 2125@38.4815,-122.4603',
    'Sulphur Springs Avenue': '2233@38.4859,-122.4685 2585@38.4853,-122.4745',
    'Madrona Avenue': '1902@38.5001,-122.4788 2555@38.5010,-122.4971',
    'Long Ranch Road': '90@38.4708,-122.3579 275@38.4621,-122.3440',
    'Conn Valley Road': '970@38.5160,-122.4160 1314@38.5077,-122.4003',
    'Ehlers Lane': '3200@38.5320,-122.4983 3354@38.5383,-122.4990',
    'Spring Mountain Road':
      '2805@38.5060,-122.4916 3505@38.5177,-122.5221 3780@38.5208,-122.5364 4060@38.5300,-122.5587',
    'Sage Canyon Road': '771@38.4867,-122.4012 1553@38.4845,-122.3450 2950@38.4990,-122.2937',
    'Chiles Pope Valley Road': '3206@38.5295,-122.3391 4105@38.5581,-122.3750',
  }),
  ...stretchesIn(['Calistoga'], {
    'Larkmead Lane': '1100@38.5587,-122.5244 1200@38.5548,-122.5277',
    'Dunaweal Lane': '1016@38.5755,-122.5555 1183@38.5659,-122.5567',
    'Pickett Road': '2155@38.5849,-122.5538 2339@38.5930,-122.5514',
    'Tubbs Lane': '1170@38.5919,-122.6020 1429@38.6030,-122.5988',
    'Old Lawley Toll Road': '3070@38.6093,-122.5919 3320@38.6203,-122.5937',
    'Diamond Mountain Road': '1500@38.5647,-122.5785 1670@38.5639,-122.5792 2111@38.5436,-122.5784',
    'Highway 128': '3180@38.5941,-122.6091 3870@38.6040,-122.6422',
  }),
  ...stretchesIn(['Angwin', 'Deer Park', 'St. Helena'], {
    'Deer Park Road': '945@38.5498,-122.4691 1156@38.5596,-122.4679',
    'Summit Lake Drive': '1296@38.5979,-122.4518 2610@38.6051,-122.4728',
    'White Cottage Road': '501@38.5842,-122.4537 805@38.5929,-122.4509',
    'Las Posadas Road': '365@38.5673,-122.4313 1100@38.5541,-122.4177',
  }),
  ...stretchesIn(['Pope Valley', 'St. Helena'], {
    'Pope Valley Road': '6307@38.6251,-122.4456 7220@38.6478,-122.4554',
  }),
];
