import { wordTable } from '../../../../utils/wordLists';

export const UNITS = wordTable(`
  $=dollar|dollars, US$=U S dollar|U S dollars, A$=Australian dollar|Australian dollars,
  C$=Canadian dollar|Canadian dollars, HK$=Hong Kong dollar|Hong Kong dollars, R$=real|reais,
  NZ$=New Zealand dollar|New Zealand dollars, £=pound|pounds, €=euro|euros, ¥=yen, ₩=won, ฿=baht,
  ₹=rupee|rupees, Rs=rupee|rupees, ₽=ruble|rubles, ₺=lira, ₪=shekel|shekels, ₦=naira, ₫=dong,
  ₱=peso|pesos, ₴=hryvnia|hryvnias, ₿=bitcoin, ¢=cent|cents, p=penny|pence, JPY=yen,
  USD=U S dollar|U S dollars, EUR=euro|euros, GBP=pound|pounds, CHF=Swiss franc|Swiss francs,
  INR=rupee|rupees, %=percent, ‰=per mille, °=degree|degrees, °C=degree Celsius|degrees Celsius,
  °F=degree Fahrenheit|degrees Fahrenheit, °N=degree north|degrees north, deg=degree|degrees,
  °S=degree south|degrees south, °E=degree east|degrees east, °W=degree west|degrees west,
  km=kilometer|kilometers, m=meter|meters, cm=centimeter|centimeters, mm=millimeter|millimeters,
  µm=micrometer|micrometers, μm=micrometer|micrometers, nm=nanometer|nanometers, mi=mile|miles,
  yd=yard|yards, yds=yard|yards, ft=foot|feet, ha=hectare|hectares, ft²=square foot|square feet,
  m²=square meter|square meters, km²=square kilometer|square kilometers,
  cm²=square centimeter|square centimeters, m³=cubic meter|cubic meters,
  cm³=cubic centimeter|cubic centimeters, cc=C C, kg=kilogram|kilograms, g=gram|grams,
  mg=milligram|milligrams, µg=microgram|micrograms, μg=microgram|micrograms,
  mcg=microgram|micrograms, lb=pound|pounds, lbs=pound|pounds, oz=ounce|ounces, cwt=hundredweight,
  l=liter|liters, L=liter|liters, ml=milliliter|milliliters, mL=milliliter|milliliters,
  cl=centiliter|centiliters, gal=gallon|gallons, qt=quart|quarts, tsp=teaspoon|teaspoons,
  tbsp=tablespoon|tablespoons, Tbsp=tablespoon|tablespoons, mph=mile per hour|miles per hour,
  m.p.h=mile per hour|miles per hour, km/h=kilometer per hour|kilometers per hour,
  kph=kilometer per hour|kilometers per hour, m/s=meter per second|meters per second,
  km/s=kilometer per second|kilometers per second, ft/s=foot per second|feet per second,
  m/s²=meter per second squared|meters per second squared, mpg=mile per gallon|miles per gallon,
  mg/kg=milligram per kilogram|milligrams per kilogram, rpm=R P M, psi=P S I,
  mg/dL=milligram per deciliter|milligrams per deciliter, bpm=beat per minute|beats per minute,
  ppm=part per million|parts per million, fps=frame per second|frames per second, h=hour|hours,
  hr=hour|hours, hrs=hour|hours, min=minute|minutes, mins=minute|minutes, s=second|seconds,
  sec=second|seconds, secs=second|seconds, ms=millisecond|milliseconds, ns=nanosecond|nanoseconds,
  yr=year|years, yrs=year|years, wk=week|weeks, wks=week|weeks, W=watt|watts, kW=kilowatt|kilowatts,
  MW=megawatt|megawatts, GW=gigawatt|gigawatts, kWh=kilowatt hour|kilowatt hours, V=volt|volts,
  kV=kilovolt|kilovolts, mA=milliamp|milliamps, mAh=milliamp hour|milliamp hours, Ω=ohm|ohms,
  hp=horsepower, Hz=hertz, kHz=kilohertz, MHz=megahertz, GHz=gigahertz, dB=decibel|decibels,
  kJ=kilojoule|kilojoules, cal=calorie|calories, kcal=kilocalorie|kilocalories,
  kPa=kilopascal|kilopascals, kB=kilobyte|kilobytes, KB=kilobyte|kilobytes, MB=megabyte|megabytes,
  GB=gigabyte|gigabytes, TB=terabyte|terabytes, Mbps=megabit per second|megabits per second,
  Gbps=gigabit per second|gigabits per second`);

export const COINS = wordTable(`
  $=cent|cents, US$=cent|cents, A$=cent|cents, C$=cent|cents, €=cent|cents, £=penny|pence`);

export const SIGNS = wordTable(`
  &=and, +=plus, −=minus, –=to, ==equals, ×=times, ÷=divided by, ±=plus or minus, ~=about,
  ≈=approximately, ≠=is not equal to, ≤=at most, ≥=at least, <=less than, >=greater than, @=at,
  .=dot, /=slash, #=number, №=number, §=section, §§=sections, ¶=paragraph, ©=copyright, ²=squared,
  ³=cubed, ++=plus plus, C#=C sharp, F#=F sharp, and/or=and or, w/o=without, $k=thousand,
  $m=million, $mn=million, $b=billion, $bn=billion, $t=trillion, $tn=trillion`);
