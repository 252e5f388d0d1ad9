/** Words that announce a field anywhere in a sentence. */
export const announcers = {
  business: `called, named, by the name, by the name of, shop name, store name, business name, company name, firm name, brand name,
    name of the shop, name of my shop, name is, naam, नाम, नाव, নাম, નામ, ਨਾਮ, ਨਾਂ, ନାମ, பெயர், పేరు, ಹೆಸರು, പേര്, نام,
    organised by, organized by, presented by, hosted by, owner of, founder of, proprietor of,
    under the name, under the name of, with the name, naam hai,
    we call it, call it, same name, goes by,
    my brand is, our brand is, my company is, our company is, my firm is, our firm is`,
  person: `my name, my name is, myself, i am, im, this is, owner, owner name, owners name, proprietor, prop, propriter, run by, owned by,
    contact person, mera naam, malik ka naam, मेरा नाम, प्रो, प्रोपराइटर, प्रोप्रा, मालिक, संचालक, প্রোঃ, உரிமையாளர்`,
  address: `address, addr, adress, addres, pata, पता, पत्ता, ঠিকানা, સરનામું, ਪਤਾ, ଠିକଣା, முகவரி, చిరునామా, ವಿಳಾಸ, വിലാസം, پتہ`,
  tagline: 'tagline, tag line, slogan, punchline, punch line, motto, saying, that says, टैगलाइन',
  goods: `we sell, we make, we do, we offer, we provide, we serve, we supply, we deal in, deals in, dealing in, dealers in, selling, i sell, i make,
    i teach, specialising in, specializing in, specialist in, specialists in`,
  title: 'designation, qualification',
}

/** Words that announce a field only before a colon, since they also occur in names and offers. */
export const headings = {
  business:
    'name, shop, store, business, company, firm, brand, page, restaurant, hotel, clinic, salon, school, studio',
  person: 'person, doctor',
  address: 'add, location, venue, place, office, स्थान',
  goods: 'items, products, services, menu, courses, subjects, speciality, specialities, facilities',
  title: 'title, post, role',
  offer: 'offer, discount, ऑफर',
  dates: 'date, dates, time, timing, timings, hours, when, दिनांक, समय',
}
