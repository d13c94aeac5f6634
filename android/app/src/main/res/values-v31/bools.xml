<resources>
    <bool name="skip_launch_screen">false</bool>
</resources>
