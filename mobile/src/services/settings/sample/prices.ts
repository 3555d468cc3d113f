import { isTradedWhole } from '#/lib/money/currencies';

/** Roughly what a kilo of rice costs. It only gives the sample's amounts a familiar size, and converts nothing. */
const RICE: [price: number, currencies: string][] = [
  [0.5, 'BHD JOD KWD OMR'],
  [5, 'AED BOB BRL BYN GEL MYR PEN PGK PLN QAR RON SAR TMT TND WST XCD XCG'],
  [10, 'BWP CNY GHS GTQ ILS LYD MAD SBD TJS TTD'],
  [20, 'DKK ERN HKD HNL LSL MDL MOP MVR MXN NAD NIO NOK SCR SEK SLE STN SZL ZAR ZMW ZWG'],
  [50, 'AFN BDT BTN CZK DOP EGP GMD INR MRU MUR MZN PHP SRD THB TRY TWD UAH UYU'],
  [100, 'ALL CVE DZD ETB HTG KES KGS LRD MKD NPR RUB VES'],
  [200, 'CUP DJF JMD LKR PKR RSD VUV XPF'],
  [500, 'AMD GYD HUF ISK JPY KMF KZT XAF XOF YER'],
  [1000, 'AOA CLP CRC KPW NGN RWF'],
  [2000, 'ARS BIF CDF IQD KHR MMK MWK SDG TZS'],
  [4000, 'COP KRW MGA MNT SSP UGX'],
  [10_000, 'GNF IDR PYG SOS SYP UZS'],
  [20_000, 'LAK VND'],
  [100_000, 'LBP'],
  [500_000, 'IRR'],
];
/** Of the dollar, the euro and their like. */
const USUAL_RICE = 2.5;

/** The round amount, in hundredths, that buys so many kilos of rice. */
export function priceOf(kilos: number, currency: string): number {
  const rice = RICE.find(([, currencies]) => currencies.includes(currency))?.[0] ?? USUAL_RICE;
  const coin = isTradedWhole(currency) ? 100 : 1;
  return Math.round(Number((kilos * rice * 100).toPrecision(2)) / coin) * coin;
}
