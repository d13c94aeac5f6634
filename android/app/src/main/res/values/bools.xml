<resources>
    <bool name="light_page">true</bool>
    <!-- Before Android 12 the launch screen follows the system even when the app doesn't. -->
    <bool name="skip_launch_screen">true</bool>
</resources>
