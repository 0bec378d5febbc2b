/** Some owners type the city into the street address too. */
export function fullAddress(salon: { address: string | null; city: string }) {
  const { address, city } = salon;
  if (!address) return city;
  const hasCity = address.toLowerCase().endsWith(city.toLowerCase());
  return hasCity ? address : `${address}, ${city}`;
}
