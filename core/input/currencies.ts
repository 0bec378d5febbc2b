/**
 * The currencies in use, by their number of digits after the point in CLDR 48.
 * Devices disagree on some, and a stored price depends on it: never change one.
 */
const BY_DIGITS = {
  0: `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP
    MGA MMK PKR PYG RWF SOS SYP UGX VND VUV XAF XOF XPF YER`,
  2: `AED AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP
    BYN BZD CAD CDF CHF CNY CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD
    FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG ILS INR JMD KES KGS KHR KYD
    KZT LKR LRD LSL MAD MDL MKD MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN
    NIO NOK NPR NZD PAB PEN PGK PHP PLN QAR RON RSD RUB SAR SBD SCR SDG SEK
    SGD SHP SLE SRD SSP STN SVC SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD
    UYU UZS VED VES WST XCD XCG ZAR ZMW ZWG`,
  3: 'BHD JOD KWD LYD OMR TND',
};

const DIGITS = new Map(
  Object.entries(BY_DIGITS).flatMap(([digits, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(digits)] as const),
  ),
);

export const isCurrency = (code: string) => DIGITS.has(code);

/** Old data can hold a mistyped code, whose prices were stored with two digits. */
export const minorDigits = (currency: string) => DIGITS.get(currency) ?? 2;
