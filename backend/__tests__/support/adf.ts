/** An ADF lead from a made-up marketplace. */
export const adfOf = ({
  name = 'Ana Example',
  phone = '202-555-0143',
  comments = 'Is it still available?',
  vehicle = '<year>2021</year><make>Toyota</make><model>Corolla</model>',
} = {}) => `<?ADF version="1.0"?>
<?xml version="1.0" encoding="UTF-8"?>
<adf>
  <prospect status="new">
    <requestdate>2027-03-10T10:00:00-05:00</requestdate>
    <vehicle interest="trade-in"><year>2015</year><make>Ford</make><model>Focus</model><odometer units="mi">92000</odometer></vehicle>
    <vehicle interest="buy" status="used">${vehicle}</vehicle>
    <customer>
      <contact>
        <name part="last">${name.split(' ')[1]}</name>
        <name part="first">${name.split(' ')[0]}</name>
        <phone type="fax">202-555-0100</phone>
        <phone type="voice">${phone}</phone>
      </contact>
      <comments>${comments}</comments>
    </customer>
    <vendor><contact><name>Test Motors</name><phone>202-555-0199</phone></contact></vendor>
    <provider><name part="full">Example Market</name></provider>
  </prospect>
</adf>`

/** An e-mail from that marketplace. */
export const mailOf = (body: string, headers = 'Content-Type: text/plain; charset=utf-8') =>
  `From: Example Market <no-reply@market.example>\nSubject: New enquiry\nMIME-Version: 1.0\n${headers}\n\n${body}\n`

export const PLAIN_MAIL = mailOf(
  'Name: Priya Sample\nPhone: (202) 555-0182\nE-mail: priya@mail.example\n\nCould I see it on Saturday?\n\nhelp@market.example',
)
