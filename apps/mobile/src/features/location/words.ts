export const location = {
  title: 'Your location',
  near: 'Shops near',
  none: 'Set your location',
  device: 'Where you are now',
  pinned: 'The place you pinned',
  area: '{{locality}}, {{city}}',

  use: 'Show shops near here',
  missing: {
    title: 'Where should we look?',
    text: 'Without a location, shops are sorted by rating and may not deliver to you.',
  },
  noShops: {
    title: 'No shop delivers here yet',
    text: 'Look at the shops near one of these instead.',
  },
  picker: {
    here: 'I’m here now',
    paste: 'Paste a maps link',
    area: 'Choose an area',
    areas: 'Areas with shops',
    noAreas: 'No shop has named its area yet.',
    pasteLabel: 'Maps link or coordinates',
    pasteExample: '12.9716, 77.5946',
    required: 'Set the location first: use where you are, a maps link or an area.',
    grid: 'Drag the pin to adjust it. Each square is {{metres}} m.',
    north: 'Move the pin north',
    onMap: 'See on map',
    south: 'Move the pin south',
    east: 'Move the pin east',
    west: 'Move the pin west',
    denied:
      'Location is turned off for this app. Allow it in your settings, paste a maps link or choose an area.',
    unavailable: 'This device could not find its location. Paste a maps link or choose an area.',
    short_link:
      'A short link holds no coordinates. Open it, press and hold the pin, and copy the two numbers that appear.',
    no_coordinates: 'We found no coordinates in that. They look like 12.9716, 77.5946.',
    off_the_map: 'Those numbers are not a place on earth. The latitude comes first.',
  },
}
