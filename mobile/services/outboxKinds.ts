// Screens load late, but what waits in the outbox must be sent from the start.
import './followUpOutbox'
import './leadOutbox'
import './messageOutbox'
import './noteOutbox'
import './proposalOutbox'
import './sentByHandOutbox'
import './vehicleOutbox'
